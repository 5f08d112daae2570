import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/lib/errors';
import { Button } from './Button';
import { Notice } from './Notice';

/** Why one part of a screen did not load, with the way to ask again. */
export function QueryError({
  query,
}: {
  query: { error: unknown; refetch: () => unknown };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" message={errorMessage(query.error)}>
      <Button variant="plain" className="-my-2" label={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}
