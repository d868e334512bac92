export function SettingPickerScreen(): null {
  return null;
}
