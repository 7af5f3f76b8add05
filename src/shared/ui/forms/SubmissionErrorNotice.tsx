import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../infrastructure/api/ApiError';
import { Notice } from '../components/Notice';
import { ErrorNotice } from '../states/ErrorNotice';

interface SubmissionErrorNoticeProps {
  error: ApiError | null;
  submitLabel: string;
}

/** The text for `version_conflict` requires that the form uses `useEditedRecord`. */
export function SubmissionErrorNotice({
  error,
  submitLabel,
}: SubmissionErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (error?.code !== 'version_conflict') {
    return <ErrorNotice error={error} />;
  }

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('conflict.title')}
      message={t('conflict.message', { submitLabel })}
    />
  );
}
