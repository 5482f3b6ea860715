import { PillGroup } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';
import type { PostState } from '@/types/control';

const POST_STATES: PostState[] = ['inPlace', 'needsRepair', 'outOfUse'];

interface PostStatePillsProps {
  value: PostState;
  onChange: (postState: PostState) => void;
}

export function PostStatePills(props: PostStatePillsProps) {
  const { t } = useTranslator();
  const options = POST_STATES.map((value) => ({ value, label: t(`register.states.${value}`) }));
  return <PillGroup {...props} label={t('register.state')} options={options} />;
}
