import { useController } from 'react-hook-form';
import { SwitchRow } from '../../components/ui';

/** A SwitchRow bound to the field `name` of `form`. */
export function SwitchField({ form, name, ...props }) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}
