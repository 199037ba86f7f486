import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="assertive" variant="captionStrong" color="danger">
      {message}
    </AppText>
  );
}
