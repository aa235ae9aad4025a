import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { formatCents, joinDetails } from '../../shared/format';
import { radius } from '../../shared/theme';
import { BottomSheet, Button, Text } from '../../shared/ui';

const QR_CODE_SIZE = 264;
// A scanner needs a blank margin of four modules.
const QUIET_ZONE_SIZE = 24;

/**
 * The QR code keeps the library's black on white in both themes, which every scanner reads.
 * @param {{ invoice: import('../../shared/api').Schemas['InvoiceRead'] }} props
 */
export function PixSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const title = t('invoices.pix.qrCode');
  const subtitle = joinDetails(
    formatCents(invoice.totalCents),
    t('invoices.numbered', { number: invoice.number }),
  );
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <View accessible role="img" aria-label={title} style={styles.qrCode}>
        <QRCode value={invoice.pixCode} size={QR_CODE_SIZE} quietZone={QUIET_ZONE_SIZE} />
      </View>
      <Text color="textSecondary" align="center">
        {t('invoices.pix.qrCodeHint')}
      </Text>
      <Button variant="tonal" label={t('common.close')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.control },
});
