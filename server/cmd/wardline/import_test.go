package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/test/harness"
)

func runImportCommand(t *testing.T, content string, flags ...string) (stdout, stderr string, err error) {
	t.Helper()
	t.Setenv("DATABASE_URL", harness.CreateDatabase(t).URL)
	path := filepath.Join(t.TempDir(), "hospitals.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output, errorOutput strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(&errorOutput)
	command.SetArgs(append([]string{"hospitals", "import", path}, flags...))
	err = command.ExecuteContext(t.Context())
	return output.String(), errorOutput.String(), err
}

func TestImportCommandAppliesFlags(t *testing.T) {
	stdout, _, err := runImportCommand(t, "id;Name, full;lat;lng\n1;H\xf4pital;28,6;77,2\n2;;28;77\n",
		"--column", "name=Name, full", "--encoding", "latin1", "--phone-region", "IN", "--skip-invalid", "--dry-run")

	require.NoError(t, err)
	assert.Equal(t, "Dry run, nothing written: 1 added, 0 updated, 0 unchanged, 0 closed, 1 invalid\n", stdout)
}

func TestImportCommandListsEveryInvalidRow(t *testing.T) {
	_, stderr, err := runImportCommand(t, "id,name,lat,lng\n1,Lakeview,north,-75\n2,Hillside,42,-190\n")

	require.ErrorContains(t, err, "--skip-invalid")
	assert.Contains(t, stderr, `error: line 2, column "lat": "north"`)
	assert.Contains(t, stderr, `error: line 3, column "lng": "-190"`)
}

func TestParseColumnMappingsRejectsMissingHeader(t *testing.T) {
	_, err := parseColumnMappings([]string{"name"})

	assert.ErrorContains(t, err, "COLUMN=HEADER")
}
