export { HiddenWhileInactive } from './HiddenWhileInactive';
