export { LayoutEditorPage as default } from '@/screens/layout-editor/layout-editor-page';
