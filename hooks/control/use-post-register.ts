import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import {
  findResumeIndex,
  listPosts,
  setPostState,
  sortPostsByCode,
  sortPostsForWalking,
  wasCheckedOn,
  type PostListKind,
} from '@/core/register/post-register';
import { useShowControl } from '@/hooks/editor/use-show-control';
import { useStores } from '@/hooks/use-app-context';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import type { Control, PostState } from '@/types/control';

export function usePostRegister() {
  const navigation = useNavigation();
  const { editorStore } = useStores();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const showControl = useShowControl();
  const today = useCurrentDate();
  // No post moves on this screen, so the walking order is computed once.
  const [initialPosts] = useState(() => sortPostsForWalking(listPosts(document.controls)));
  const [listKind, setListKind] = useState<PostListKind>('walkingOrder');
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const allPosts = initialPosts.flatMap(({ id }) => findControl(document, id) ?? []);
  const problemPosts = allPosts.filter(({ postState }) => postState !== 'inPlace');
  const postsInWalkingOrder = listKind === 'problems' ? problemPosts : allPosts;

  /** Unchecking a post restores the `lastCheckedAt` that it had when the screen was mounted. */
  function findPreviousCheckDate(post: Control): string | null {
    const initialPost = initialPosts.find(({ id }) => id === post.id);
    return initialPost && !wasCheckedOn(initialPost, today) ? initialPost.lastCheckedAt : null;
  }

  function togglePostChecked(post: Control) {
    const lastCheckedAt = wasCheckedOn(post, today)
      ? findPreviousCheckDate(post)
      : today.toISOString();
    applyEdit((current) => updateControl(current, post.id, { lastCheckedAt }));
  }

  function openPost(post: Control) {
    setSelectedPostId(post.id);
    setIsSheetOpen(true);
  }

  function showPostOnMap(post: Control) {
    editorStore.getState().showCourse(null);
    showControl(post, { opensDetail: false });
    navigation.dispatch(StackActions.popTo('Editor'));
  }

  return {
    document,
    today,
    posts: listKind === 'byCode' ? sortPostsByCode(allPosts) : postsInWalkingOrder,
    counts: {
      total: allPosts.length,
      checked: allPosts.filter((post) => wasCheckedOn(post, today)).length,
      problems: problemPosts.length,
    },
    resumeIndex: findResumeIndex(initialPosts, today),
    listKind,
    selectedPost: findControl(document, selectedPostId),
    isSheetOpen,
    setListKind,
    togglePostChecked,
    openPost,
    showPostOnMap,
    closeSheet: () => setIsSheetOpen(false),
    changeState: (post: Control, state: PostState) =>
      applyEdit((current) => setPostState(current, post.id, state, today)),
    changeNote: (post: Control, postNote: string) =>
      applyEdit((current) => updateControl(current, post.id, { postNote }), `postNote/${post.id}`),
  };
}
