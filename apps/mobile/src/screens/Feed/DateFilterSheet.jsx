import { seoulDay } from '@ilson/domain';
import { useTranslation } from 'react-i18next';
import { Body, Chip, Field, Row, Sheet } from '../../components';
import { useNow } from '../../hooks/useNow';
import { datePresets } from './datePresets';

export default function DateFilterSheet({ value, onChoose, onClose }) {
  const { t } = useTranslation();
  const today = seoulDay(useNow());
  const isChosen = ({ dateFrom, dateTo }) =>
    value?.dateFrom === dateFrom && value.dateTo === dateTo;

  return (
    <Sheet title={t('feed.filter.dates')} onClose={onClose}>
      <Body>
        <Field hint={t('feed.filter.flexibleToo')}>
          <Row wrap>
            <Chip
              label={t('feed.filter.allDates')}
              selected={!value}
              onPress={() => onChoose(undefined)}
            />
            {Object.entries(datePresets(today)).map(([name, dates]) => (
              <Chip
                key={name}
                label={t(`feed.filter.presets.${name}`)}
                selected={isChosen(dates)}
                onPress={() => onChoose(dates)}
              />
            ))}
          </Row>
        </Field>
      </Body>
    </Sheet>
  );
}
