import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';
import { showErrorToast } from '../utils/toast';

/**
 * Returns a RefreshControl that spins only for a pull, not for a background refetch.
 * It cannot use useAction, because the recovery screen scrolls outside of any QueryClientProvider.
 */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh().catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    )
  );
}
