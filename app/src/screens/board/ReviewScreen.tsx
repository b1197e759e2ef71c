import { LIMITS } from '@tenant-resident/contract';
import type { ReactElement } from 'react';
import { PagedList } from '../../components/PagedList';
import { PostRow } from '../../components/PostRow';
import { Text } from '../../components/Text';
import { usePosts } from '../../context/queries/posts';
import { NOTHING_HERE } from '../../utils/text/labels';
import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const posts = usePosts('review');
  return (
    <StackPage source={posts}>
      <PagedList
        list={posts}
        header={
          <Text preset="detail">{`After ${LIMITS.reportsToHide} reports a post is hidden until you restore it. Reports never hide a notice.`}</Text>
        }
        empty={{ icon: 'flag', title: NOTHING_HERE, hint: 'No post is reported or hidden.' }}
        renderItem={(post) => <PostRow post={post} onPress={() => navigation.navigate('Post', { id: post.id })} />}
      />
    </StackPage>
  );
}
