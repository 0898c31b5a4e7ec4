import { z } from 'zod';
import { audienceSchema, idListSchema, idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { newsLimits } from './limits';

const attachmentSchema = z.object({ key: idSchema, name: z.string(), mimeType: z.string(), sizeBytes: z.number() });
export type NewsAttachment = z.infer<typeof attachmentSchema>;

const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  title: z.string(),
  body: z.string(),
  imageKeys: z.array(idSchema),
  imageUrls: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  targetGroupIds: z.array(idSchema),
  pinned: z.boolean(),
  allowComments: z.boolean(),
  publishedAt: timeSchema,
  likeCount: z.number(),
  liked: z.boolean(),
  commentCount: z.number(),
});
export type NewsPost = z.infer<typeof postSchema>;

/** Lists leave out who liked a post, which can be thousands of people. */
const postDetailSchema = postSchema.extend({ likeUserIds: z.array(idSchema) });
export type NewsPostDetail = z.infer<typeof postDetailSchema>;

const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  text: z.string(),
  createdAt: timeSchema,
  canDelete: z.boolean(),
});
export type NewsComment = z.infer<typeof commentSchema>;

export const postDraftSchema = z.object({
  title: z.string().trim().min(1).max(newsLimits.titleLength),
  body: z.string().trim().min(1).max(newsLimits.bodyLength),
  imageKeys: idListSchema(newsLimits.images).default([]),
  attachmentKeys: idListSchema(newsLimits.attachments).default([]),
  targetGroupIds: audienceSchema,
  pinned: z.boolean().default(false),
  allowComments: z.boolean().default(true),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const commentDraftSchema = z.object({ text: z.string().trim().min(1).max(newsLimits.commentLength) });

/** Sending the same `clientId` again returns the first record. */
const once = { clientId: idSchema.optional() };

export const newsRoutes = defineRoutes('news', {
  feed: {
    method: 'GET',
    path: '/news',
    summary: 'The posts that the person may see, newest first; `only=pinned` gives the pinned strip',
    access: 'person',
    query: pageQuerySchema.extend({ only: z.literal('pinned').optional() }),
    response: pageSchema(postSchema),
  },
  get: { method: 'GET', path: '/news/:id', summary: 'One post', access: 'person', response: postDetailSchema },
  markRead: {
    method: 'POST',
    path: '/news/:id/read',
    summary: 'Settle the notification about a post',
    access: 'person',
  },
  like: {
    method: 'PUT',
    path: '/news/:id/like',
    summary: 'Like a post, or no longer',
    access: 'person',
    body: z.object({ liked: z.boolean() }),
    response: postDetailSchema,
  },
  comments: {
    method: 'GET',
    path: '/news/:id/comments',
    summary: 'A post’s comments, oldest first',
    access: 'person',
    query: pageQuerySchema,
    response: pageSchema(commentSchema),
  },
  comment: {
    method: 'POST',
    path: '/news/:id/comments',
    summary: 'Comment on a post',
    access: 'person',
    body: commentDraftSchema.extend(once),
    response: commentSchema,
  },
  removeComment: {
    method: 'DELETE',
    path: '/news/:id/comments/:commentId',
    summary: 'Delete one’s own comment, or as an admin, any',
    access: 'person',
  },
});

export const newsAdminRoutes = defineRoutes('news', {
  list: {
    method: 'GET',
    path: '/admin/news',
    summary: 'All posts, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: pageSchema(postSchema),
  },
  get: { method: 'GET', path: '/admin/news/:id', summary: 'Any post', access: 'admin', response: postDetailSchema },
  publish: {
    method: 'POST',
    path: '/admin/news',
    summary: 'Publish a post and notify its audience',
    access: 'admin',
    body: postDraftSchema.extend(once),
    response: postDetailSchema,
  },
  edit: {
    method: 'PUT',
    path: '/admin/news/:id',
    summary: 'Replace a post’s content',
    access: 'admin',
    body: postDraftSchema,
    response: postDetailSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/news/:id',
    summary: 'Delete a post with its comments and files',
    access: 'admin',
  },
});
