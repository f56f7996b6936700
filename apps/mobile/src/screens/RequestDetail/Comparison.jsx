import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import styles from './Comparison.styles';

// Up to this many columns leave room for the labels beside them; more push the labels above.
const ROOMY_COLUMNS = 3;

// The cards under the table repeat all of it at any text size.
const CellText = (props) => <Text centered maxFontSizeMultiplier={1.3} {...props} />;

function Line({ label, quotes, children: cellOf }) {
  const isRoomy = quotes.length <= ROOMY_COLUMNS;
  return (
    <View role="row" style={[styles.line, isRoomy && styles.across]}>
      <View role="rowheader" style={isRoomy ? styles.labelBeside : styles.labelAbove}>
        <Text variant="tag" color="soft">
          {label}
        </Text>
      </View>
      <View style={[styles.across, isRoomy && styles.cellsBeside]}>
        {quotes.map((quote) => (
          <View key={quote.id} role="cell" style={styles.cell}>
            {cellOf(quote)}
          </View>
        ))}
      </View>
    </View>
  );
}

function Heads({ quotes, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="row" style={styles.across}>
      <View
        role="columnheader"
        aria-label={t('quotes.pro')}
        style={quotes.length <= ROOMY_COLUMNS && styles.labelBeside}
      />
      {quotes.map((quote) => (
        <View key={quote.id} role="columnheader" style={styles.column}>
          <Touchable onPress={() => onPick(quote)} style={styles.head}>
            <Avatar person={quote.pro} size={40} />
            <CellText variant="tag" numberOfLines={2}>
              {format.personName(quote.pro)}
            </CellText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

function Price({ priceKrw, isLowest }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (priceKrw === null) {
    return (
      <CellText variant="tag" color="muted">
        {t('quotes.noPrice')}
      </CellText>
    );
  }
  return (
    <View style={[styles.price, isLowest && styles.lowest]}>
      <CellText variant="label" color={isLowest ? 'onPrimary' : 'text'}>
        {format.briefWon(priceKrw)}
      </CellText>
      {isLowest && (
        <CellText variant="tag" color="onPrimary">
          {t('quotes.lowest')}
        </CellText>
      )}
    </View>
  );
}

function Score({ pro }) {
  const { t } = useTranslation();
  if (pro.reviewCount === 0) {
    return (
      <CellText variant="tag" color="primaryDark">
        {t('reputation.new')}
      </CellText>
    );
  }
  return (
    <Row wrap style={styles.score}>
      <Icon name="star" size={12} color="star" />
      <CellText variant="label">{pro.ratingAvg.toFixed(1)}</CellText>
      <CellText variant="tag" color="muted">{`(${pro.reviewCount})`}</CellText>
    </Row>
  );
}

function Tick({ isIncluded, item, pro }) {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = t(isIncluded ? 'deal.terms.included' : 'deal.terms.excluded');
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.personName(pro)}, ${format.label(item.label)}: ${answer}`}
    >
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'remove'}
        color={isIncluded ? 'primary' : 'muted'}
      />
    </View>
  );
}

/** Every quote in a column of its own, all on one screen: price, rating and what each includes. */
export default function Comparison({ quotes, subcategory, isLowest, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card role="table" aria-label={t('quotes.comparison')} style={styles.table}>
      <Heads quotes={quotes} onPick={onPick} />
      <Line
        quotes={quotes}
        label={t('quotes.priceIn', { price: t(`quoteSheet.price.${subcategory.priceUnit}`) })}
      >
        {(quote) => <Price priceKrw={quote.priceKrw} isLowest={isLowest(quote)} />}
      </Line>
      <Line quotes={quotes} label={t('quotes.rating')}>
        {({ pro }) => <Score pro={pro} />}
      </Line>
      {subcategory.costItems.map((item) => (
        <Line key={item.key} quotes={quotes} label={format.label(item.label)}>
          {({ pro, includes }) => (
            <Tick item={item} pro={pro} isIncluded={includes.includes(item.key)} />
          )}
        </Line>
      ))}
    </Card>
  );
}
