package fault_test

import (
	"bytes"
	"maps"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"wardline/server/test/harness"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionServerNeedsOnlyItsEnvironmentVariables(t *testing.T) {
	d := newDeployment(t)
	// The fault server registers the user, because the production hash cost is too slow under the race detector.
	setupInstance := d.startInstance()
	admin := setupInstance.newClient().CreateAdmin()
	setupInstance.kill()
	admin = d.startProductionServer().waitUntilServing().routeUser(admin)

	admin.Post("/team/invitations", JSON{"email": "colleague@hospital.example"}).RequireSuccess()

	d.waitForRowCount(0, "outbox_entries", "completed_at IS NULL")
	assert.Len(t, d.smtp.ListMailsTo("colleague@hospital.example"), 1)
}

func TestProductionServerLogsOnceThatPushIsDisabled(t *testing.T) {
	s := newDeployment(t).startScenario()
	s.instance.kill()
	server := s.startProductionServer().waitUntilServing()

	server.routeUser(s.manager).PublishStatus(s.hospital.ID, buildStatus(0))

	s.waitForRowCount(1, "outbox_entries", "kind = 'push:alert' AND completed_at IS NOT NULL")
	server.sendSignal(syscall.SIGTERM)
	server.waitForExitCode()
	assert.Equal(t, 1, strings.Count(server.stderr.String(), "push is disabled"))
}

func TestProductionServerCreatesNoUser(t *testing.T) {
	d := newDeployment(t)

	d.startProductionServer().waitUntilServing()

	assert.Zero(t, d.countRows("users", "id IS NOT NULL"))
}

func TestProductionBinaryLinksNoDevOrTestPackage(t *testing.T) {
	output, err := exec.Command("go", "list", "-buildvcs=false", "-deps", productionPackage).Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "wardline/server/internal/app")
	assert.NotRegexp(t, `(?m)^wardline/server/(dev|test|bench)\b`, string(output))
}

func TestProductionBinaryContainsNoTestLogin(t *testing.T) {
	binary, err := os.ReadFile(getBinaryPath(productionPackage))

	require.NoError(t, err)
	for _, credential := range []string{harness.Password, harness.JWTSecret, "development-only-secret", "wardline-demo", "@aldercreek.example"} {
		assert.False(t, bytes.Contains(binary, []byte(credential)), "the binary contains %q", credential)
	}
}

func TestInvalidConfigurationNamesTheVariable(t *testing.T) {
	const secret = "s3cr3t-value"
	d := newDeployment(t)
	stoppedPostgres := startProxy(t, d.scratch.URL, "5432")
	stoppedPostgres.setMode(refusing)
	cases := []struct{ variable, problem, value string }{
		{"DATABASE_URL", "empty", ""},
		{"DATABASE_URL", "malformed", "postgres://user:" + secret + "@127.0.0.1:port/wardline"},
		{"DATABASE_URL", "unreachable", stoppedPostgres.url},
		{"DATABASE_POOL_SIZE", "negative", "-1"},
		{"REDIS_URL", "empty", ""},
		{"REDIS_URL", "malformed", "redis://:" + secret + "@127.0.0.1:port"},
		{"JWT_SECRET", "empty", ""},
		{"JWT_SECRET", "too short", secret},
		{"SMTP_HOST", "empty", ""},
		{"SMTP_PORT", "not a number", "smtp"},
		{"SMTP_PORT", "out of range", "70000"},
		{"SMTP_TLS", "unknown", "ssl"},
		{"MAIL_FROM", "empty", ""},
		{"MAIL_FROM", "malformed", "Wardline"},
		{"HTTP_ADDRESS", "without a port", "127.0.0.1"},
		{"METRICS_ADDRESS", "without a port", "127.0.0.1"},
		{"TRUSTED_PROXIES", "malformed", "127.0.0.1,proxy"},
		{"REGISTRATIONS_PER_HOUR", "zero", "0"},
		{"REQUESTS_PER_MINUTE", "zero", "0"},
		{"REQUESTS_PER_MINUTE", "not a number", "many"},
	}
	for _, testCase := range cases {
		t.Run(testCase.variable+" "+testCase.problem, func(t *testing.T) {
			environment := maps.Clone(d.environment)
			environment[testCase.variable] = testCase.value

			server := startProcess(t, productionPackage, environment, "serve")

			assert.Equal(t, 1, server.waitForExitCode())
			assert.Contains(t, server.stderr.String(), testCase.variable)
			assert.NotContains(t, server.stderr.String(), secret)
		})
	}
}
