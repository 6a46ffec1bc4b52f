import { useState } from 'react';
import * as v from 'valibot';
import { reportNameSchema } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { Button, FormField, ListRow, Sheet } from '../../../components/ui';
import { useServices } from '../../../context/AppContext';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { showToast } from '../../../services/toasts';
import { ERROR_MESSAGES } from '../../../utils/errorMessages';

const nameFormSchema = v.object({ name: reportNameSchema });

function NameForm({ name = '', removeLabel, onSave, onRemove, onClose }) {
  const form = useValidatedForm(nameFormSchema, { name });
  const submitForm = form.handleSubmit((values) => {
    onClose();
    onSave(values.name);
  });
  function handleRemove() {
    onClose();
    onRemove();
  }
  return (
    <>
      <FormField form={form} name="name" label={t('Name')} autoCapitalize="sentences" onSubmit={submitForm} />
      <Button label={t('Save')} onPress={submitForm} />
      {onRemove && <Button label={removeLabel} variant="plainDanger" onPress={handleRemove} />}
    </>
  );
}

/** Asks for the name of a room or an entry. With `onRemove` it also has a button labelled `removeLabel`. */
export function NameSheet({ isOpen, title, onClose, ...formProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <NameForm onClose={onClose} {...formProps} />
    </Sheet>
  );
}

/** Asks for a name and calls `onAdd({ id, name })`. While `isFull` it shows the message of `limitCode` instead. */
export function AddRow({ title, isFull, limitCode, onAdd }) {
  const { createId } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="add"
        title={title}
        trailing={null}
        onPress={() => (isFull ? showToast(ERROR_MESSAGES[limitCode](), { isError: true }) : setIsOpen(true))}
      />
      <NameSheet
        isOpen={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        onSave={(name) => onAdd({ id: createId(), name })}
      />
    </>
  );
}
