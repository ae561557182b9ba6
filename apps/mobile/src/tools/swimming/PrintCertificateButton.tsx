import type { ClassRow } from '@chalkline/api';
import { getCertificateDate } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { usePrintCertificates } from './usePrintCertificates';
import type { Swimmer } from './useSwimWriter';

interface PrintCertificateButtonProps {
  classRow: ClassRow;
  swimmer: Swimmer;
}

export function PrintCertificateButton({
  classRow,
  swimmer,
}: PrintCertificateButtonProps): ReactElement {
  const { t } = useLocale();
  const printCertificates = usePrintCertificates();
  const steps = useChildRows('swimStep', swimmer.id);
  return (
    <Button
      fill
      icon="printer-outline"
      label={t('swimming.printOne')}
      disabled={getCertificateDate(steps) === null}
      onPress={() => printCertificates(classRow, [swimmer])}
    />
  );
}
