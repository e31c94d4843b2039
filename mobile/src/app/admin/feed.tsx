export { FeedScreen as default } from '@/features/listing-feed/feed-screen';
