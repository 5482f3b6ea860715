import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
}
