import { useNavigation } from '@react-navigation/native';
import { t } from '../../../../functions/domain/translation';
import { Button, Screen } from '../../../components/ui';
import { useIsImportingPhotos } from '../../../hooks/useDraft';
import { getReportTitle } from '../../../utils/sentReportPresentation';
import { ImportIndicator } from '../../requests/ImportIndicator';

/** The frame of one part of a report. `popTo` also opens the editor if a recovered photo opened this screen alone. */
export function SectionScreen({ kind, draftKey, ...screenProps }) {
  const navigation = useNavigation();
  const isImporting = useIsImportingPhotos(draftKey);
  return (
    <Screen
      subtitle={getReportTitle(kind)}
      footer={
        <>
          {isImporting && <ImportIndicator />}
          <Button label={t('Done')} onPress={() => navigation.popTo('ReportEditor', { kind })} />
        </>
      }
      {...screenProps}
    />
  );
}
