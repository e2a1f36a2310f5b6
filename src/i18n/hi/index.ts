import { auth } from './auth';
import { billing } from './billing';
import { catalogue } from './catalogue';
import { common } from './common';
import { crash } from './crash';
import { customers } from './customers';
import { dataExport } from './dataExport';
import { dataImport } from './dataImport';
import { deliveries } from './deliveries';
import { dues } from './dues';
import { errors } from './errors';
import { holidays } from './holidays';
import { ledger } from './ledger';
import { more } from './more';
import { payments } from './payments';
import { pickList } from './pickList';
import { prices } from './prices';
import { reports } from './reports';
import { returnables } from './returnables';
import { reviews } from './reviews';
import { routeRun } from './routeRun';
import { routes } from './routes';
import { settings } from './settings';
import { stock } from './stock';
import { subscriptions } from './subscriptions';
import { sync } from './sync';
import { team } from './team';
import { today } from './today';
import { validation } from './validation';

export const hi = {
  auth,
  billing,
  catalogue,
  common,
  crash,
  customers,
  dataExport,
  dataImport,
  deliveries,
  dues,
  errors,
  holidays,
  ledger,
  more,
  payments,
  pickList,
  prices,
  reports,
  returnables,
  reviews,
  routeRun,
  routes,
  settings,
  stock,
  subscriptions,
  sync,
  team,
  today,
  validation,
};
