import { indexById } from '@domain/collections';
import { ROUTE_DEFAULTS, routePayloadSchema } from '@domain/route';
import { mergeStopOrder, stopOrderPayloadSchema } from '@domain/stopOrder';
import { pickChangedFields } from '@domain/writes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  MoreOptions,
  QueryScreen,
  useFormExit,
  useZodForm,
} from '../../components';
import { useService } from '../../hooks';
import { useRouteEditorData, type RouteEditorData } from '../../hooks/queries/routes';
import { saveRouteWithStops } from '../../services/routes';
import { getMemberName } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { useQuestion } from '../shared/QuestionSheet';
import { DeleteRouteButton } from './DeleteRouteButton';
import { StopOrderList } from './StopOrderList';

const routeFormSchema = routePayloadSchema
  .pick({ name: true, assigneeMemberId: true, assumeDelivered: true })
  .required()
  .extend({ customerIds: stopOrderPayloadSchema.shape.customerIds });

function RouteForm({
  title,
  route,
  stops,
  members,
  otherRoutes,
}: RouteEditorData & { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitForm = useFormExit();
  const save = useService(saveRouteWithStops);
  const { askConfirmation, questionSheet } = useQuestion();
  const { assigneeMemberId, assumeDelivered } = route ?? ROUTE_DEFAULTS;
  // `customerIds` stays empty until the user reorders, so that saving a new name sends no order.
  const form = useZodForm(routeFormSchema, {
    name: route?.name ?? '',
    assigneeMemberId,
    assumeDelivered,
    customerIds: [],
  });
  const { control } = form;
  const stopsById = indexById(stops);
  const orderedIds = mergeStopOrder(
    [...stopsById.keys()],
    useWatch({ control, name: 'customerIds' }),
  );

  async function confirmName(name: string): Promise<boolean> {
    const duplicate = otherRoutes.find((other) => other.name.toLowerCase() === name.toLowerCase());
    if (!duplicate || name === route?.name) return true;
    return askConfirmation({
      title: t('routes.duplicateTitle'),
      message: t('routes.duplicateMessage', { name: duplicate.name }),
      confirmLabel: t('routes.keepBoth'),
    });
  }

  async function submitRoute(values: z.infer<typeof routeFormSchema>): Promise<void> {
    if (!(await confirmName(values.name))) return;
    await save({ id: route?.id, ...pickChangedFields(values, form.formState.defaultValues) });
    exitForm();
  }

  return (
    <FormScreen
      title={title}
      actions={route && <DeleteRouteButton route={route} onDiscardEdits={() => form.reset()} />}
      form={form}
      onSubmit={submitRoute}
      isScrollable={false}
    >
      <StopOrderList
        stops={orderedIds.flatMap((id) => stopsById.get(id) ?? [])}
        onReorder={(customerIds) =>
          form.setValue('customerIds', customerIds, { shouldDirty: true })
        }
        onAddAfter={(afterCustomerId) =>
          navigation.navigate('CustomerEditor', { routeId: route?.id, afterCustomerId })
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('routes.routeName')}
          placeholder={t('routes.routeNameExample')}
        />
        <FormSelectField
          control={control}
          name="assigneeMemberId"
          label={t('routes.assignee')}
          emptyLabel={t('routes.unassigned')}
          options={members.map((member) => ({
            value: member.id,
            label: getMemberName(member),
            description: t(`common.roles.${member.role}`),
          }))}
        />
        <MoreOptions isInitiallyOpen={route?.assumeDelivered}>
          <FormSwitchField
            control={control}
            name="assumeDelivered"
            label={t('routes.assumeDelivered')}
            hint={t('routes.assumeDeliveredHint')}
          />
        </MoreOptions>
      </StopOrderList>
      {questionSheet}
    </FormScreen>
  );
}

export function RouteEditorScreen({ route }: StackScreenProps<'RouteEditor'>): ReactElement {
  const { t } = useTranslation();
  const routeId = route.params?.routeId;
  const query = useRouteEditorData(routeId);
  const title = t(routeId ? 'routes.editRoute' : 'routes.addRoute');

  return (
    <QueryScreen title={title} query={query}>
      {(data) => <RouteForm title={title} {...data} />}
    </QueryScreen>
  );
}
