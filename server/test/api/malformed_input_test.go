package api_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/hospital"
	"wardline/server/test/harness"
)

const (
	// inputPlaceholder marks the position of the generated value in a requestTemplate.
	inputPlaceholder       = "GENERATED_VALUE"
	sampleCountPerTemplate = 10
)

var malformedTexts = rapid.OneOf(
	rapid.SampledFrom([]string{
		"", " ", "\x00", "abc\x00de", "\xff\xfe\xfd", "a\r\nBcc: b@hospital.example", "' OR 1=1 --", "%", "@now ?", "<b>",
		strings.Repeat("9", 3000), strings.Repeat("𝒳", 60), uuid.Nil.String(), uuid.Max.String(),
	}),
	rapid.SampledFrom([]string{"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00Z", "2026-02-30T00:00:00Z"}),
	malformedNumbers,
	rapid.StringN(0, 80, -1),
)

var malformedNumbers = rapid.SampledFrom([]string{
	"NaN", "Infinity", "-Inf", "-0", "-1", "0.5", "1e308", "1e999", "5e-324", "2147483648", "9223372036854775807", "99999999999999999999",
})

var malformedJSONValues = rapid.OneOf(
	rapid.Map(malformedTexts, func(text string) string { return encodeTemplateJSON(text) }),
	malformedNumbers,
	rapid.SampledFrom([]string{
		"", "null", "true", "[]", "{}", "[null]", "[{}]", "[[]]", `{"a":1,"a":2}`, `{"a":`, `"\ud800"`, "\"\xff\"", `"a\u0000bcde"`,
		strings.Repeat("[", 20_000), `"` + strings.Repeat("x", 70_000) + `"`,
	}),
)

func encodeTemplateJSON(value any) string {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(content)
}

// requestTemplate is a valid request, except for one inputPlaceholder or one named header.
type requestTemplate struct {
	path, query, body, headerName string
}

func (s *operationScenario) listRequestTemplates(operation contractOperation) []requestTemplate {
	path, body := s.buildValidInput(operation)
	query, content := operation.query, encodeTemplateJSON(body)
	var templates []requestTemplate
	for segment := range strings.SplitSeq(path, "/") {
		if uuid.Validate(segment) == nil {
			templates = append(templates, requestTemplate{path: strings.Replace(path, segment, inputPlaceholder, 1), query: query, body: content})
		}
	}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInHeader {
			templates = append(templates, requestTemplate{path, query, content, parameter.Value.Name})
			continue
		}
		values, err := url.ParseQuery(query)
		require.NoError(s.t, err)
		values.Set(parameter.Value.Name, inputPlaceholder)
		templates = append(templates, requestTemplate{path: path, query: values.Encode(), body: content})
	}
	if operation.RequestBody != nil {
		for _, variant := range listBodyVariants(body, operation.RequestBody.Value.Content.Get("application/json").Schema.Value) {
			templates = append(templates, requestTemplate{path: path, query: query, body: encodeTemplateJSON(variant)})
		}
		templates = append(templates, requestTemplate{path, query, content, "Content-Type"})
	}
	return append(templates, requestTemplate{path, query, content, "Authorization"})
}

// listBodyVariants returns a copy of validValue for each position in the schema, with inputPlaceholder at that position.
func listBodyVariants(validValue any, schema *openapi3.Schema) []any {
	variants := []any{inputPlaceholder}
	if schema.Items != nil {
		var validItem JSON
		if items, hasItems := validValue.([]JSON); hasItems {
			validItem = items[0]
		}
		for _, item := range listBodyVariants(validItem, schema.Items.Value) {
			variants = append(variants, []any{item})
		}
	}
	validObject, _ := validValue.(JSON)
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, value := range listBodyVariants(validObject[name], schema.Properties[name].Value) {
			object := JSON{}
			maps.Copy(object, validObject)
			object[name] = value
			variants = append(variants, object)
		}
	}
	return variants
}

var (
	// An HTTP client refuses to send these in a header.
	headerControlCharacters = regexp.MustCompile(`[\x00-\x1f\x7f]`)
	// An empty segment or a slash would select another route.
	routeChangingText = regexp.MustCompile(`^$|/`)
)

func (r requestTemplate) sendSample(client harness.Client, method string, seed int) (harness.Response, error) {
	text := malformedTexts.Example(seed)
	switch headerValue := headerControlCharacters.ReplaceAllString(text, ""); r.headerName {
	case "":
	case "Authorization":
		client.Token = rapid.SampledFrom([]string{"", hospital.APIKeyPrefix}).Example(seed) + headerValue
	default:
		client.Headers = map[string]string{r.headerName: headerValue, "X-Forwarded-For": headerValue}
	}
	path := strings.Replace(r.path, inputPlaceholder, url.PathEscape(routeChangingText.ReplaceAllString(text, "-")), 1)
	query := strings.Replace(r.query, inputPlaceholder, url.QueryEscape(text), 1)
	body := strings.Replace(r.body, `"`+inputPlaceholder+`"`, malformedJSONValues.Example(seed), 1)
	return client.TrySend(method, path+"?"+query, []byte(body))
}

func TestMalformedInputNeverCausesServerError(t *testing.T) {
	s := newOperationScenario(t)
	// With every right, the member's requests pass authorization and reach the queries.
	s.admin.Put(buildTeamMemberPath(s.member)+"/admin", nil).RequireSuccess()
	s.admin.Put(buildTeamMemberPath(s.member)+"/bed-manager", JSON{"hospitalId": s.hospital.ID}).RequireSuccess()
	seed := 0
	for _, operation := range s.listOperations() {
		for _, template := range s.listRequestTemplates(operation) {
			require.NoError(t, s.server.DB.Exec("DELETE FROM attempt_counters").Error)
			for range sampleCountPerTemplate {
				seed++

				response, err := template.sendSample(s.member.Client, operation.method, seed)

				require.NoError(t, err, "%s, seed %d, %+v", operation.OperationID, seed, template)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s, seed %d, %+v", operation.OperationID, seed, template)
			}
		}
		s.member.Get("/me").RequireSuccess()
	}
}
