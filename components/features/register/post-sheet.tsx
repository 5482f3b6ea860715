import { ActionButton, Banner, ButtonRow, Sheet, TextField } from '@/components/ui';
import { getControlName } from '@/core/document/control-name';
import { getCoursesUsingControl } from '@/core/document/queries';
import { describeLastCheck } from '@/core/register/post-register';
import { useTranslator } from '@/hooks/use-translator';
import type { Control, PostState } from '@/types/control';
import type { MapDocument } from '@/types/document';

import { PostStatePills } from './post-state-pills';

const MAX_NOTE_LENGTH = 500;

interface PostSheetProps {
  document: MapDocument;
  post: Control;
  today: Date;
  isOpen: boolean;
  onClose: () => void;
  onChangeState: (post: Control, state: PostState) => void;
  onChangeNote: (post: Control, note: string) => void;
  onShowOnMap: (post: Control) => void;
}

/** Every change applies at once, so closing the sheet never loses input. */
export function PostSheet({
  document,
  post,
  today,
  onChangeState,
  onChangeNote,
  onShowOnMap,
  ...sheetProps
}: PostSheetProps) {
  const translator = useTranslator();
  const { t } = translator;
  const courseNames = getCoursesUsingControl(document, post.id).map(({ name }) => name);

  return (
    <Sheet
      {...sheetProps}
      title={getControlName(document, post, translator)}
      subtitle={describeLastCheck(post, today, translator)}
      footer={
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={t('register.showOnMap')}
            onPress={() => onShowOnMap(post)}
          />
          <ActionButton label={t('common.done')} onPress={sheetProps.onClose} />
        </ButtonRow>
      }
    >
      <PostStatePills value={post.postState} onChange={(state) => onChangeState(post, state)} />
      <TextField
        multiline
        label={t('register.note')}
        placeholder={t('register.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={post.postNote}
        onChangeText={(note) => onChangeNote(post, note)}
      />
      {post.postState === 'outOfUse' && courseNames.length > 0 && (
        <Banner
          tone="warning"
          title={t('register.leftOut', { count: courseNames.length })}
          message={t(
            post.kind === 'start' ? 'register.startLeftOutDetail' : 'register.leftOutDetail',
            { courses: courseNames.join(', ') },
          )}
        />
      )}
    </Sheet>
  );
}
