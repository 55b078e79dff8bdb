import { RefreshControl } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/theme/ThemeScope';

export function usePullToRefresh(reload: (() => Promise<unknown>) | undefined) {
  const [run, running] = useAction(reload);
  const { primary, card } = useColors();
  return (
    reload && (
      <RefreshControl
        refreshing={running}
        onRefresh={run}
        tintColor={primary}
        colors={[primary]}
        progressBackgroundColor={card}
      />
    )
  );
}
