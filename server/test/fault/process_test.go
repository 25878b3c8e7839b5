package fault_test

import (
	"io"
	"net/http"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"regexp"
	"sync/atomic"
	"testing"

	"wardline/server/test/harness"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type process struct {
	url            string
	stdout, stderr harness.LogBuffer

	t         *testing.T
	command   *exec.Cmd
	hasExited atomic.Bool
}

// startProcess runs the package's binary in an empty directory, with no other variables than those given.
func startProcess(t *testing.T, packagePath string, environment map[string]string, args ...string) *process {
	t.Helper()
	p := &process{t: t, command: exec.CommandContext(t.Context(), getBinaryPath(packagePath), args...)}
	p.command.Dir, p.command.Stdout, p.command.Stderr = t.TempDir(), &p.stdout, &p.stderr
	for name, value := range environment {
		p.command.Env = append(p.command.Env, name+"="+value)
	}
	require.NoError(t, p.command.Start())
	go func() {
		_ = p.command.Wait() // waitForExitCode reports the result.
		p.hasExited.Store(true)
	}()
	t.Cleanup(func() {
		p.waitForExitCode() // The end of the test's context has killed the process.
		assert.NotContains(t, p.stderr.String(), "DATA RACE")
		if t.Failed() {
			t.Log(p.stderr.String())
		}
	})
	return p
}

func getBinaryPath(packagePath string) string {
	return filepath.Join(binaryDirectory, path.Base(packagePath))
}

func (p *process) waitUntilServing() *process {
	p.t.Helper()
	p.url = "http://" + p.waitForLogAttribute("address")
	return p
}

func (p *process) waitForLogAttribute(name string) string {
	p.t.Helper()
	pattern := regexp.MustCompile(`"` + name + `":"([^"]+)"`)
	harness.WaitUntil(p.t, "the process logs "+name, func() bool {
		require.False(p.t, p.hasExited.Load(), "the process has exited")
		return pattern.MatchString(p.stderr.String())
	})
	return pattern.FindStringSubmatch(p.stderr.String())[1]
}

func (p *process) newClient() harness.Client { return harness.Client{T: p.t, BaseURL: p.url} }

// routeUser returns the user's session with this process as its server.
func (p *process) routeUser(user harness.User) harness.User {
	user.BaseURL = p.url
	return user
}

func (p *process) countOpenSockets() int {
	p.t.Helper()
	response, err := http.Get("http://" + p.waitForLogAttribute("metricsAddress") + "/metrics")
	require.NoError(p.t, err)
	defer response.Body.Close()
	text, err := io.ReadAll(response.Body)
	require.NoError(p.t, err)
	return int(harness.ParseMetric(p.t, string(text), "wardline_open_sockets"))
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) kill() {
	p.t.Helper()
	p.sendSignal(os.Kill)
	p.waitForExitCode()
}

func (p *process) waitForExitCode() int {
	p.t.Helper()
	harness.WaitUntil(p.t, "the process exits", p.hasExited.Load)
	return p.command.ProcessState.ExitCode()
}
