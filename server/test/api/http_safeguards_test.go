package api_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func TestResponsesHaveSecurityHeadersAndNoCORS(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	user.Headers = map[string]string{"Origin": "https://other.example"}

	for _, response := range []harness.Response{user.Get("/me"), user.Get("/projects/1"), sendSignIn(user.Client, user.Email, "incorrect")} {
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
		assert.Equal(t, "default-src 'none'; frame-ancestors 'none'", response.Header.Get("Content-Security-Policy"))
		assert.Equal(t, "max-age=31536000; includeSubDomains", response.Header.Get("Strict-Transport-Security"))
		assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestCORSPreflightIsNotGranted(t *testing.T) {
	server := harness.NewServer(t)
	request, recorder := httptest.NewRequest(http.MethodOptions, "/me", nil), httptest.NewRecorder()
	request.Header = http.Header{"Origin": {"https://other.example"}, "Access-Control-Request-Method": {http.MethodPatch}}

	server.App.Handler.ServeHTTP(recorder, request)

	assert.Empty(t, recorder.Header().Get("Access-Control-Allow-Origin"))
}

func TestUnknownRouteIsNotFoundAndNotLogged(t *testing.T) {
	server := harness.NewServer(t)
	for path, method := range map[string]string{"/team": "MARKER", "/MARKER": http.MethodGet, "/projects/1/MARKER": "MARKER"} {
		request, recorder := httptest.NewRequest(method, path, nil), httptest.NewRecorder()

		server.App.Handler.ServeHTTP(recorder, request)

		assert.Equal(t, http.StatusNotFound, recorder.Code, "%s %s", method, path)
	}
	assert.NotContains(t, server.Log.String(), "MARKER")
}

func TestRequestBodyIsLimitedTo64KiB(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	largestBody := "{}" + strings.Repeat(" ", 64<<10-2)

	user.Patch("/me", []byte(largestBody)).RequireSuccess()
	user.Patch("/me", []byte(largestBody+" ")).RequireError(http.StatusRequestEntityTooLarge, model.CodeBodyTooLarge)
}

func TestRequestBodyMustBeOneJSONObject(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()

	for _, body := range []string{"", "null", "[]", "{", "{}{}", `{"pushScope":"all","pushScope":"off"}`, "{\"displayName\":\"\xff\"}"} {
		assert.Equal(t, http.StatusBadRequest, user.Patch("/me", []byte(body)).Status, body)
	}
}

func TestInvalidInputNamesItsFieldAndChangesNoTable(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	notesPath := "/projects/" + user.CreateProject(nil).ID.String() + "/notes"
	expectedTables := dumpEveryTable(t, server)
	for _, testCase := range []struct {
		method, path  string
		validBody     JSON
		field         string
		invalidValues []any
	}{
		{http.MethodPost, "/auth/register", buildRegistrationBody(), "email", []any{nil, "dana", "Dana <dana@hospital.example>", 1}},
		{http.MethodPost, "/auth/register", buildRegistrationBody(), "password", []any{strings.Repeat("é", 9), strings.Repeat("a", 71) + "é"}},
		{http.MethodPost, "/auth/register", buildRegistrationBody(), "displayName", []any{" ", "a\x00", strings.Repeat("a", 61)}},
		{http.MethodPost, "/auth/register", buildRegistrationBody(), "role", []any{"admin"}},
		{http.MethodPatch, "/me", JSON{"displayName": "Lee"}, "pushScope", []any{"", "some"}},
		{http.MethodPatch, "/me", JSON{"displayName": "Lee"}, "hospitalId", []any{uuid.New()}},
		{http.MethodPut, "/me/password", JSON{"currentPassword": harness.Password}, "newPassword", []any{"short"}},
		{http.MethodPut, "/me/push-token", JSON{}, "pushToken", []any{"", "a\nb"}},
		{http.MethodPost, "/me/bed-manager-request", JSON{}, "hospitalId", []any{nil, "1"}},
		{http.MethodPost, "/teams/join", JSON{}, "inviteCode", []any{nil, "ABC"}},
		{http.MethodPost, "/team/invitations", JSON{}, "email", []any{"a@hospital.example\r\nBcc: b@hospital.example"}},
		{http.MethodPost, notesPath, JSON{"text": "Called"}, "createdAt", []any{"yesterday"}},
		{http.MethodGet, "/me/sessions?limit=201", JSON{}, "limit", []any{nil}},
	} {
		for _, value := range testCase.invalidValues {
			testCase.validBody[testCase.field] = value
			user.Send(testCase.method, testCase.path, testCase.validBody).RequireInvalidField(testCase.field)
		}
	}

	assert.Equal(t, expectedTables, dumpEveryTable(t, server))
}

func TestCancelledRequestIsNotLoggedAsServerError(t *testing.T) {
	server := harness.NewServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.App.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(ctx, http.MethodGet, "/readyz", nil))

	assert.Contains(t, server.Log.String(), `"status":499`)
	assert.NotContains(t, server.Log.String(), "request failed")
}
