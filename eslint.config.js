import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import features from './build/eslint-layers.js';

const TESTS = ['**/*.test.*', '**/*.test-data.*', '**/test/**', 'e2e/**', '*.config.*'];

const STAND_INS = {
  regex: '(^|/)(dev|test|e2e|bench|deploy)/',
  message: 'Entry points hand stand-ins in; the source never imports them.',
};

const AFTER_A_WAIT = [
  ':matches(ExpressionStatement[expression.type="AwaitExpression"], VariableDeclaration[declarations.0.init.type="AwaitExpression"]) ~ *',
  'CallExpression[callee.property.name="then"] > ArrowFunctionExpression',
];
const NOT_TEXT = ':matches(JSXElement[openingElement.name.name!=/^(Live)?Text$/], JSXFragment)';
const RAW_TEXT = [
  // JSX drops white space only where it holds a line break.
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer[expression.value=type(string)]',
  "JSXExpressionContainer[expression.type='TemplateLiteral']",
];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  {
    files: ['mobile/**/*.{ts,tsx}'],
    extends: [expo],
    // The compiler checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'], 'react/no-unescaped-entities': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['contract/src/**/*.ts'], {
    regex: '(^|/)(server|mobile)(/|$)',
    message: 'The contract depends on neither side.',
  }),
  forbidImports(['server/src/**/*.{ts,tsx}'], {
    regex: '(^|/)mobile(/|$)',
    message: 'Share it through the contract.',
  }),
  forbidImports(
    ['mobile/src/**/*.{ts,tsx}'],
    { regex: '(^|/)server(/|$)', message: 'Share it through the contract.' },
    {
      regex: '^(lucide-react-native|@open-house/contract/api)$',
      allowTypeImports: true,
      message: 'Import the one part that you use, to keep the bundle small.',
    },
  ),
  {
    files: ['server/src/features/*/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { features },
    rules: { 'features/layers': 'error' },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NOT_TEXT} > :matches(${RAW_TEXT.join()})`,
          message: 'A phone cannot draw text outside <Text>, not even a space.',
        },
        {
          selector:
            "JSXAttribute:matches([name.name='aria-live'], [name.name='role'][value.value=/^(alert|status)$/])",
          message: 'VoiceOver does not read this out. Use LiveText or useLiveRegion.',
        },
        {
          selector: `:matches(${AFTER_A_WAIT.join()}) MemberExpression[object.name='router']`,
          message:
            'By now another screen may be open, such as a safety alert. Use useScreenRouter.',
        },
        {
          selector: "JSXOpeningElement[name.name='Modal']",
          message: 'Use a Sheet or a screen. A modal covers the panic control and a safety alert.',
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'server/src/features/visits/owners.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/visitOwners/], TemplateElement[value.raw=/visit_owners/]',
          message: 'Only visits/owners.ts may know whose an anonymous visit is.',
        },
      ],
    },
  },
);
