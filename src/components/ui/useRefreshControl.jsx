import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../../context/AppearanceContext';

export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.textSecondary} />
  );
}
