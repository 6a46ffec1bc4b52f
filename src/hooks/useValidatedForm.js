import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/** Validates each field after its first blur, and the whole form on submit. `options` go to `useForm`. */
export function useValidatedForm(schema, defaultValues, options) {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues, mode: 'onTouched', ...options });
}
