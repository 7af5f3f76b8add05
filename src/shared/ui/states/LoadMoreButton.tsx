import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedApiQuery } from '../../infrastructure/query/useApiQuery';
import { TextButton } from '../components/TextButton';

export function LoadMoreButton<Item>({
  query,
}: {
  query: PagedApiQuery<Item>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }

  return (
    <TextButton
      label={query.isFetchingNextPage ? t('loading') : t('showMore')}
      isDisabled={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
