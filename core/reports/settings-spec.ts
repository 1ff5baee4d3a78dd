import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { isHexColor } from '../charts/style/colors';
import type { Json, JsonObject } from '../model/json';

/** The values that one parameter or style setting allows. The forms build their controls from it. */
export type SettingSpec =
  | { kind: 'choice'; values: readonly string[] }
  | { kind: 'number'; min: number; max: number; step?: number }
  | { kind: 'switch' | 'text' | 'color' };

function readSetting(spec: SettingSpec, value: Json | undefined): Json | undefined {
  switch (spec.kind) {
    case 'choice':
      return spec.values.find((allowedValue) => allowedValue === value);
    case 'number':
      return typeof value === 'number' ? clamp(value, spec.min, spec.max) : undefined;
    case 'switch':
      return typeof value === 'boolean' ? value : undefined;
    case 'text':
      return typeof value === 'string' ? value : undefined;
    case 'color':
      return isHexColor(value) ? value : undefined;
  }
}

/** Applies `stored` to `defaults`. A value that another version wrote and this one does not allow is ignored. */
export function readSettings<Settings extends object>(
  specs: Record<keyof Settings, SettingSpec>,
  defaults: Settings,
  stored: JsonObject = {},
): Settings {
  return mapValues(
    specs,
    (spec, name) => readSetting(spec, stored[name]) ?? defaults[name as keyof Settings],
  ) as Settings;
}
