package: httpapi
output: internal/httpapi/api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
additional-imports:
  - package: wardline/server/internal/model
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
