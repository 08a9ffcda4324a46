import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useDependencies } from './useDependencies';

/** Builds the schema with the time of each validation. It submits raw values, which the service parses. */
export function useSchemaForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  createSchema: (now: Date) => ZodType<unknown, Values>,
): UseFormReturn<Values> {
  const { getCurrentTime } = useDependencies();
  return useForm<Values>({
    defaultValues,
    resolver: (...parameters) =>
      zodResolver(createSchema(getCurrentTime()), undefined, { raw: true })(...parameters),
  });
}
