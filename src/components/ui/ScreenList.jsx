import { FlashList } from '@shopify/flash-list';
import { useLanguage } from '../../context/AppContext';
import { SPACING } from '../../theme/tokens';
import { Column } from './Layout';
import { useBottomInset } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

const HEADER_STYLE = { paddingTop: SPACING.lg, paddingBottom: SPACING.md };
const getItemKey = (item) => item.id;

/** The virtualized body of a ScreenFrame. `header` scrolls with the rows. */
export function ScreenList({ header, onRefresh, ...listProps }) {
  return (
    <FlashList
      extraData={useLanguage()}
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm + useBottomInset() }}
      ListHeaderComponent={<Column style={HEADER_STYLE}>{header}</Column>}
      {...listProps}
    />
  );
}
