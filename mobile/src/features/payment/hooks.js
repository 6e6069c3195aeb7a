import { billFileName } from '@utility-account/rules/billFile.js';
import { useRef } from 'react';
import { useShareFile } from '../../shared/profiles/calls';
import { useToast } from '../../shared/ui/Toast';

/** `share()` hands the Barcode that has `barcodeRef` to the share sheet, as a picture. */
export function useShareBarcode(bill) {
  const barcodeRef = useRef(null);
  const toast = useToast();
  const picture = async () => ({
    name: billFileName(bill, 'png'),
    mimeType: 'image/png',
    content: await barcodeRef.current.toPng(),
  });
  const { mutate, isPending } = useShareFile(picture, { onError: (error) => toast(error) });
  return { barcodeRef, share: mutate, isSharing: isPending };
}
