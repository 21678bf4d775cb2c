import { useFormatters } from '@oriole/client/formatting';
import { describeStop, describeStopTimes, useProofs } from '@oriole/client/orders';
import type { Order, Proof, Stop } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, getStopBadge, StopBadge, Text } from '@/components';
import type { JobViewProps } from '../tracking/types';
import { ProofImage } from './ProofImage';

function StopImages({
  order,
  stop,
  proof,
}: {
  order: Order;
  stop: Stop;
  proof: Proof | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const photoPath = proof?.photoUrl ?? stop.failure?.photoUrl;
  const receiptPath = stop.kind === 'pickup' ? order.purchase?.receiptUrl : null;
  if (!proof?.signatureUrl && !photoPath && !receiptPath) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      {proof?.signatureUrl && (
        <ProofImage
          kind="signature"
          imagePath={proof.signatureUrl}
          label={t('orders.receipt.signature', { stop: stop.title })}
        />
      )}
      {photoPath && (
        <ProofImage kind="photo" imagePath={photoPath} label={t('orders.receipt.photo', { stop: stop.title })} />
      )}
      {receiptPath && <ProofImage kind="photo" imagePath={receiptPath} label={t('orders.receipt.purchaseReceipt')} />}
    </View>
  );
}

export function ReceiptStops({ job: { order, stops }, market }: JobViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(market);
  const proofs = useProofs(order.id).data ?? [];

  return (
    <Card>
      {stops.map((stop) => {
        const proof = proofs.find(({ stopId }) => stopId === stop.id);
        const isLast = stop.seq === stops.length - 1;
        return (
          <View key={stop.id} className="flex-row gap-3">
            <View className="items-center">
              <StopBadge {...getStopBadge(stop, stop.failure ? 'failed' : 'pending')} />
              {!isLast && <View className="my-1 w-0.5 flex-1 rounded-pill bg-connector" />}
            </View>
            <View className={clsx('flex-1 gap-2', !isLast && 'pb-3')}>
              <View accessible>
                <Text variant="bodySmall" weight="semibold">
                  {stop.title}
                </Text>
                <Text variant="caption" tone={stop.failure ? 'error' : 'secondary'}>
                  {stop.doneAt === null ? t('orders.receipt.notVisited') : describeStop(stop, proof, { t, formatters })}
                </Text>
                {stop.arrivedAt !== null && (
                  <Text variant="caption" tone="muted">
                    {describeStopTimes(stop, { t, formatters })}
                  </Text>
                )}
              </View>
              <StopImages order={order} stop={stop} proof={proof} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
