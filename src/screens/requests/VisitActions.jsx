import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatHomeName } from '../../../functions/domain/homeName';
import { isVisitDeclined } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, Row } from '../../components/ui';
import { useServices, useTenancy } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useUnit } from '../../hooks/useProperty';

const VISIT_DURATION_MS = 60 * 60 * 1000;

/** The actions for the visit of a scheduled `request`, or the tenant's open request for another time. */
export function VisitActions({ request }) {
  const navigation = useNavigation();
  const { calendar } = useServices();
  const unit = useUnit().data;
  const isActive = useTenancy().status === 'active';
  const { id, title, scheduledFor } = request;
  const addToCalendarAction = useAction(() =>
    calendar.addEvent({
      title: t('Repair visit: {{title}}', { title }),
      location: unit ? formatHomeName(unit) : '',
      startDate: new Date(scheduledFor),
      endDate: new Date(scheduledFor + VISIT_DURATION_MS),
    }),
  );

  if (isVisitDeclined(request)) {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={t('You asked for a new time')}
        message={t('Times that suit you: {{times}}', { times: request.declinedVisit.availableTimes })}
      />
    );
  }
  return (
    <Row gap="sm" isWrapping>
      <Button
        label={t('Add to calendar')}
        icon="calendar-outline"
        variant="outline"
        isCompact
        onPress={addToCalendarAction.run}
        style={styles.button}
      />
      {isActive && (
        <Button
          label={t('Can’t make it')}
          icon="close-circle-outline"
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('DeclineVisit', { requestId: id, scheduledFor })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
