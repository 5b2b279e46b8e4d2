import { postEndpoints } from '@reencuentro/contracts/posts';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { createComment, deleteComment, listComments } from './comments';
import { setPostLiked } from './likes';
import { suggestMentions } from './mentions';
import { saveVote } from './polls';
import { createPost, deletePost, getPost, listPosts } from './service';

export const postsModule: ServerModule = {
  routes: implementEndpoints(postEndpoints, {
    listPosts: (context, { query }) => listPosts(context, query),
    createPost: (context, { body }) => createPost(context, body),
    getPost: (context, { params }) => getPost(context, params.id),
    deletePost: (context, { params }) => deletePost(context, params.id),
    likePost: (context, { params }) => setPostLiked(context, params.id, true),
    unlikePost: (context, { params }) => setPostLiked(context, params.id, false),
    async voteInPoll(context, { params, body }) {
      await saveVote(context, await getPost(context, params.id), body.optionId);
      return getPost(context, params.id);
    },
    suggestMentions: async (context, { query }) => ({
      items: await suggestMentions(context, query.q),
    }),
    listComments: (context, { params, query }) => listComments(context, params.id, query.cursor),
    createComment: (context, { params, body }) => createComment(context, params.id, body.text),
    deleteComment: (context, { params }) => deleteComment(context, params.id),
  }),
};
