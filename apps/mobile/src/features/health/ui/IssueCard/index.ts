export { IssueCard } from './IssueCard';
