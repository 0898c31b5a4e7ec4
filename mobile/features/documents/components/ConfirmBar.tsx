import { useState } from 'react';
import { useStore } from 'zustand';
import type { StoredDocument } from '@contract/modules/documents/documents';
import { Button, Column, Notice, Row, StatusChip } from '@/components/ui';
import { refusalText } from '@/lib/i18n/error-text';
import { formatDate } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useHasModule, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { newId } from '@/services/new-id';
import { useT } from '../locales';
import { confirmationKind, confirmationOf } from '../logic/documents-logic';
import { DueChip } from './DocumentRow';

/** "I have read this", for the version that is on screen. Give it that version as its `key`. */
export function ConfirmBar({ document }: { document: StoredDocument }) {
  const t = useT();
  const common = useCommonT();
  const { outbox } = useWorkspace();
  const [itemId] = useState(newId);
  const unsent = useStore(outbox.items, (items) => confirmationOf(items, document));
  const { id: documentId, version, name, confirmedAt, requiresReading, mustConfirm, dueOn } = document;
  const isOn = useHasModule('documents');

  if (requiresReading && confirmedAt)
    return (
      <Row role="status" justify="center">
        <StatusChip
          tone="success"
          icon="checkmark-circle"
          label={t('youConfirmed', { date: formatDate(confirmedAt) })}
        />
      </Row>
    );
  if (unsent?.failure)
    return (
      <Notice
        tone="danger"
        text={refusalText(unsent.failure)}
        action={<Button kind="text" label={common('retry')} onPress={() => outbox.retry(unsent.id)} />}
      />
    );
  if (unsent) return <Notice tone="success" icon="time-outline" text={t('confirmationWaits')} />;
  if (!mustConfirm || !isOn) return null;

  const payload = { documentId, version, name };
  return (
    <Column gap="sm">
      {dueOn && (
        <Row justify="center">
          <DueChip dueOn={dueOn} />
        </Row>
      )}
      <Button
        icon="checkmark-circle-outline"
        label={t('confirmRead')}
        onPress={() => outbox.add(confirmationKind, { id: itemId, lane: 'confirmations', payload }).catch(showError)}
      />
    </Column>
  );
}
