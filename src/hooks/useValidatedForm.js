import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/** Validates each field after its first blur, and the whole form on submit. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues, mode: 'onTouched' });
}
