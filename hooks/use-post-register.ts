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
import type { Control, PostState } from '@/types/control';

import { useStores } from './use-app-context';
import { useCurrentDate } from './use-current-date';
import { useApplyEdit, useOpenDocument } from './use-document';

export function usePostRegister() {
  const navigation = useNavigation();
  const { editorStore } = useStores();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const today = useCurrentDate();
  // No post moves on this screen, so the round is computed once.
  const [initialPosts] = useState(() => sortPostsForWalking(listPosts(document.controls)));
  const [listKind, setListKind] = useState<PostListKind>('walkingOrder');
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const allPosts = initialPosts.flatMap(({ id }) => findControl(document, id) ?? []);
  const problemPosts = allPosts.filter(({ postState }) => postState !== 'inPlace');
  const walkedPosts = listKind === 'problems' ? problemPosts : allPosts;

  /** Unticking a post brings back the date that it had when the screen opened. */
  function findEarlierCheck(post: Control): string | null {
    const initialPost = initialPosts.find(({ id }) => id === post.id);
    return initialPost && !wasCheckedOn(initialPost, today) ? initialPost.lastCheckedAt : null;
  }

  function toggleChecked(post: Control) {
    const lastCheckedAt = wasCheckedOn(post, today) ? findEarlierCheck(post) : today.toISOString();
    applyEdit((current) => updateControl(current, post.id, { lastCheckedAt }));
  }

  function openPost(post: Control) {
    setSelectedPostId(post.id);
    setIsSheetOpen(true);
  }

  function showOnMap(post: Control) {
    const editor = editorStore.getState();
    editor.showCourse(null);
    editor.selectItem({ kind: 'control', controlId: post.id });
    editor.focusOnPoint(post);
    navigation.dispatch(StackActions.popTo('Editor'));
  }

  return {
    document,
    today,
    posts: listKind === 'byCode' ? sortPostsByCode(allPosts) : walkedPosts,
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
    toggleChecked,
    openPost,
    showOnMap,
    closeSheet: () => setIsSheetOpen(false),
    changeState: (post: Control, state: PostState) =>
      applyEdit((current) => setPostState(current, post.id, state, today)),
    changeNote: (post: Control, postNote: string) =>
      applyEdit((current) => updateControl(current, post.id, { postNote }), `postNote/${post.id}`),
  };
}
