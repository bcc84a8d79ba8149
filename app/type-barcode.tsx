export { TypeBarcodeScreen as default } from '@/ui/scanner/TypeBarcodeScreen';
