export { LicencesScreen as default } from '@/ui/settings/LicencesScreen';
