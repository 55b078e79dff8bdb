import { formatMoment, type Gig, type GigComment } from '@roomtone/core';
import { View } from 'react-native';
import { Avatar, Button, EmptyNote, IconButton, Loaded, Row, RowCard, Text } from '@/components/common';
import { useGigComments, useRemoveGigComment } from '@/hooks/useGigComments';
import { useMe } from '@/hooks/useSession';
import { confirm } from '@/stores/confirmStore';

const DELETE = {
  title: 'Delete your comment?',
  message: 'It leaves the log for everyone.',
  action: 'Delete',
  destructive: true,
};

function Comment({ gig, comment: { id, author, side, text, createdAt } }: { gig: Gig; comment: GigComment }) {
  const me = useMe();
  const remove = useRemoveGigComment(gig.id);
  const name = author?.displayName ?? 'Former member';
  const deleteOwn = async () => (await confirm(DELETE)) && remove(id);
  return (
    <View className="pb-3.5 pt-1">
      <Row
        leading={<Avatar id={author?.id ?? id} name={name} size={36} />}
        title={name}
        caption={side}
        action={
          author?.id === me.id && (
            <IconButton
              icon="trash-outline"
              label="Delete comment"
              ground="none"
              color="muted"
              iconSize={18}
              className="-mr-3"
              onPress={deleteOwn}
            />
          )
        }
      />
      <Text selectable>{text}</Text>
      <Text variant="caption" color="muted" className="mt-1">
        {formatMoment(createdAt, gig.timeZone)}
      </Text>
    </View>
  );
}

/** Newest first. */
export function CommentList({ gig }: { gig: Gig }) {
  const query = useGigComments(gig.id);
  return (
    <Loaded query={query} rows={2}>
      {(comments) =>
        comments.length ? (
          <RowCard>
            {comments.map((comment) => (
              <Comment key={comment.id} gig={gig} comment={comment} />
            ))}
            {query.hasNextPage && <Button kind="plain" label="Show earlier" onPress={query.fetchNextPage} />}
          </RowCard>
        ) : (
          <EmptyNote
            icon="chatbox-ellipses-outline"
            title="No comments yet"
            message="Keep what is agreed about the night in one place."
          />
        )
      }
    </Loaded>
  );
}
