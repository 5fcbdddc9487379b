import { useTheme } from '@/context/theme-context';
import { FORMATS } from '@/locales/formats';

export const useFormats = () => FORMATS[useTheme().language];
