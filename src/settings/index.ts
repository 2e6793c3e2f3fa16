export { SettingsProvider, useSetting } from './SettingsProvider';
export {
  MAX_SCRIPT_FONT_SIZE,
  MIN_SCRIPT_FONT_SIZE,
  type Settings,
} from './settingsStore';
