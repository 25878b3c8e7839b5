package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	client := harness.NewServer(t).NewClient()
	client.Post("/auth/register", JSON{"email": " Dana@Hospital.Example ", "password": harness.Password, "displayName": "Dana"}).RequireSuccess()

	response := sendSignIn(client, "DANA@hospital.example\t", harness.Password)

	assert.Equal(t, "dana@hospital.example", harness.Decode[httpapi.Credentials](response).User.Email)
}

func TestRegistrationRefusesTakenEmail(t *testing.T) {
	user := harness.NewServer(t).NewClient().RegisterUser("Dana")

	response := user.Post("/auth/register", JSON{"email": strings.ToUpper(user.Email), "password": replacementPassword, "displayName": "Lee"})

	response.RequireError(http.StatusConflict, model.CodeEmailTaken)
}

func TestPasswordMayHaveTenCharactersOr72Bytes(t *testing.T) {
	client := harness.NewServer(t).NewClient()
	for _, password := range []string{strings.Repeat("a", 10), strings.Repeat("é", 36)} {
		body := buildRegistrationBody()
		body["password"] = password

		assert.Equal(t, http.StatusCreated, client.Post("/auth/register", body).Status)
	}
}

func TestSignInRefusesPasswordThatMatchesInItsFirst72Bytes(t *testing.T) {
	client := harness.NewServer(t).NewClient()
	password := strings.Repeat("a", 72)
	client.Post("/auth/register", JSON{"email": "dana@hospital.example", "password": password, "displayName": "Dana"}).RequireSuccess()

	sendSignIn(client, "dana@hospital.example", password+"b").RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestResponsesDoNotRevealWhetherAccountExists(t *testing.T) {
	client := harness.NewServer(t).NewClient()
	user := client.RegisterUser("Dana")
	for path, body := range map[string]JSON{
		"/auth/login":                  {"password": replacementPassword},
		"/auth/password-reset":         {},
		"/auth/password-reset/confirm": {"code": "incorrect", "password": replacementPassword},
	} {
		body["email"] = user.Email
		known := client.Post(path, body)
		body["email"] = unregisteredEmail
		unknown := client.Post(path, body)

		known.Header.Del("Date")
		unknown.Header.Del("Date")
		assert.Equal(t, known, unknown, path)
	}
}

func TestProfilePatchChangesOnlyItsFields(t *testing.T) {
	user := harness.NewServer(t).NewClient().RegisterUser("Dana")
	expected := getOwnProfile(user)
	expected.DisplayName, expected.IsReminderMailEnabled = "Dana Reyes", false

	user.Patch("/me", JSON{"displayName": " Dana Reyes ", "isReminderMailEnabled": false}).RequireSuccess()

	assert.Equal(t, expected, getOwnProfile(user))
}

func TestEmptyProfilePatchChangesNothing(t *testing.T) {
	user := harness.NewServer(t).NewClient().RegisterUser("Dana")
	expected := getOwnProfile(user)

	assert.Equal(t, expected, harness.Decode[httpapi.User](user.Patch("/me", JSON{})))
}
