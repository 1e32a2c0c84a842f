// A switch for one boolean `setting` of store/settings.js.
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/kit';
import { t } from '../../locales';
import { selectSettings, updateSettings } from '../../store/settings';

export default function SettingSwitch({ setting, ...rowProps }) {
  const dispatch = useDispatch();
  const isOn = useSelector((state) => selectSettings(state)[setting]);
  return (
    <SwitchRow
      label={t(`settings.switches.${setting}`)}
      description={t(`settings.switches.${setting}Hint`)}
      value={isOn}
      onValueChange={(value) => dispatch(updateSettings({ [setting]: value }))}
      {...rowProps}
    />
  );
}
