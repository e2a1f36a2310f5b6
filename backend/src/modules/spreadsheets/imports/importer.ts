import type { z } from 'zod';
import type { MemberReadContext, MemberWriteContext } from '../../../db/contexts.ts';
import type { UndoPlan } from '../../../db/schema/index.ts';
import type { ImportField, ImportKind } from '../../../domain/importFields.ts';
import type { Diagnostics } from './tables/diagnostics.ts';
import type { ParsedRow } from './tables/parseRows.ts';

export interface ParsedFile<Values> {
  rows: ParsedRow<Values>[];
  diagnostics: Diagnostics;
}

export interface Importer<Values, Plan, Summary> {
  kind: ImportKind;
  rowSchema: z.ZodType<Values>;
  requiredFields: readonly ImportField[];
  createPlan: (context: MemberReadContext, file: ParsedFile<Values>) => Promise<Plan>;
  summarizePlan: (plan: Plan) => Summary;
  countChanges: (plan: Plan) => number;
  applyPlan: (context: MemberWriteContext, plan: Plan) => Promise<UndoPlan>;
}
