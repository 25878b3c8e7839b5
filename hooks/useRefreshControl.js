import { RefreshControl } from 'react-native';

import { useAction } from './useAction';
import { colors } from '../constants/theme';

/** Returns a RefreshControl that spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const refresh = useAction(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    )
  );
}
