import { zodResolver } from '@hookform/resolvers/zod';
import { personNameSchema } from '@oriole/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const nameFormSchema = z.object({ name: personNameSchema });

export type NameForm = UseFormReturn<z.infer<typeof nameFormSchema>>;

export function useNameForm(name: string): NameForm {
  return useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });
}
