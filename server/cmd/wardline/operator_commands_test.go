package main

import (
	"errors"
	"io"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/secret"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

func executeOperatorCommand(t *testing.T, args ...string) (standardOutput string, err error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(args)
	command.SetOut(&output)
	command.SetErr(io.Discard)
	err = command.ExecuteContext(t.Context())
	return output.String(), err
}

func readOperatorOutput(t *testing.T, args ...string) string {
	t.Helper()
	output, err := executeOperatorCommand(t, args...)
	require.NoError(t, err)
	return output
}

// operatorScenario has an unclaimed hospital "free" and a hospital "claimed", whose team has one member and 3 outcomes.
type operatorScenario struct {
	db   *gorm.DB
	team model.Team
}

func newOperatorScenario(t *testing.T) operatorScenario {
	t.Helper()
	databaseURL := harness.CreateDatabase(t).URL
	t.Setenv("DATABASE_URL", databaseURL)
	readOperatorOutput(t, "migrate")
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	now := time.Date(2026, time.March, 4, 5, 6, 7, 0, time.UTC)
	for _, spec := range []fixture.Hospital{
		{SourceID: "free", Name: "Hillside", City: "Delhi", State: "NY", IsNotReporting: true},
		{SourceID: "claimed", Name: "Lakeview", City: "Utica", State: "NY", Units: []fixture.Unit{{BedType: model.BedTypeICU, AcceptedCount: 3}}},
	} {
		_, err := fixture.SeedHospital(db, spec, now)
		require.NoError(t, err)
	}
	team := model.Team{ID: uuid.New(), Name: "Night shift", InviteCode: "ABC234", CreatedAt: now}
	admin := model.User{
		ID: uuid.New(), Email: "dana@hospital.example", DisplayName: "Dana", Role: model.RoleAdmin,
		PushScope: model.PushScopeAll, TeamID: &team.ID, JoinedTeamAt: &now,
	}
	require.NoError(t, errors.Join(
		db.Create(&team).Error,
		db.Create(&admin).Error,
		db.Exec("UPDATE hospitals SET team_id = ? WHERE source_id = 'claimed'", team.ID).Error,
		db.Exec("UPDATE contact_outcomes SET team_id = ?", team.ID).Error,
	))
	return operatorScenario{db: db, team: team}
}

func TestRepeatedMigrateKeepsData(t *testing.T) {
	newOperatorScenario(t)

	assert.Equal(t, "The database schema is current.\n", readOperatorOutput(t, "migrate"))

	assert.Contains(t, readOperatorOutput(t, "teams", "list"), "Night shift")
}

func TestOperatorCommandNamesMissingDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	_, err := executeOperatorCommand(t, "migrate")

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestHospitalsListShowsTeamAndLastPublish(t *testing.T) {
	newOperatorScenario(t)

	output := readOperatorOutput(t, "hospitals", "list")

	assert.Regexp(t, `(?m)^claimed +Lakeview +Utica +NY +Night shift +2026-03-04T05:06:07Z$`, output)
	assert.Regexp(t, `(?m)^free +Hillside +Delhi +NY +- +-$`, output)
}

func TestHospitalsListFiltersByQuery(t *testing.T) {
	newOperatorScenario(t)

	output := readOperatorOutput(t, "hospitals", "list", "hillS")

	assert.Contains(t, output, "Hillside")
	assert.NotContains(t, output, "Lakeview")
}

func TestCreateClaimCodePrintsOnlyTheStoredCode(t *testing.T) {
	s := newOperatorScenario(t)

	output := readOperatorOutput(t, "hospitals", "create-claim-code", "free")

	require.Regexp(t, `^([A-Z2-9]{4}-){4}[A-Z2-9]{4}\n$`, output)
	var stored model.ClaimCode
	require.NoError(t, s.db.Take(&stored, "hospital_id = ?", fixture.DeriveID("free")).Error)
	assert.Equal(t, secret.Hash(strings.NewReplacer("-", "", "\n", "").Replace(output)), stored.CodeHash)
}

func TestUnlinkTeamFreesHospital(t *testing.T) {
	newOperatorScenario(t)

	readOperatorOutput(t, "hospitals", "unlink-team", "claimed")

	assert.NotContains(t, readOperatorOutput(t, "hospitals", "list"), "Night shift")
}

func TestTeamsListShowsStateAndCounts(t *testing.T) {
	s := newOperatorScenario(t)

	assert.Regexp(t, s.team.ID.String()+` +Night shift +active +1 +1 +3\n`, readOperatorOutput(t, "teams", "list"))
}

func TestTeamsListReplacesControlCharactersInName(t *testing.T) {
	s := newOperatorScenario(t)
	require.NoError(t, s.db.Model(&s.team).Update("name", "a\nb\tc\x1b[2J").Error)

	assert.Contains(t, readOperatorOutput(t, "teams", "list"), "a b c [2J")
}

func TestTeamsSuspendDiscountsOutcomes(t *testing.T) {
	s := newOperatorScenario(t)

	readOperatorOutput(t, "teams", "suspend", s.team.ID.String())

	assert.Regexp(t, `Night shift +suspended +1 +1 +0\n`, readOperatorOutput(t, "teams", "list"))
}

func TestAuditListFiltersEventsNewestFirst(t *testing.T) {
	s := newOperatorScenario(t)
	readOperatorOutput(t, "hospitals", "create-claim-code", "free")
	readOperatorOutput(t, "teams", "suspend", s.team.ID.String())
	actionPattern := regexp.MustCompile(`\w+\.\w+`)

	for flag, expectedActions := range map[string][]string{
		"--limit=0":                          {"team.suspended", "hospital.claimCodeCreated"},
		"--limit=1":                          {"team.suspended"},
		"--id=" + s.team.ID.String():         {"team.suspended"},
		"--action=hospital.claimCodeCreated": {"hospital.claimCodeCreated"},
		"--since=9999-01-01":                 nil,
	} {
		assert.Equal(t, expectedActions, actionPattern.FindAllString(readOperatorOutput(t, "audit", "list", flag), -1), flag)
	}
}

func TestRefusedOperatorCommandGivesReasonAndNoOutput(t *testing.T) {
	newOperatorScenario(t)

	for commandLine, expectedError := range map[string]string{
		"hospitals create-claim-code missing": `no hospital has source id "missing"`,
		"hospitals create-claim-code claimed": "unlink-team",
		"hospitals unlink-team free":          "belongs to no team",
		"teams suspend 1":                     "is not a UUID",
		"teams suspend " + uuid.NewString():   "no team has id",
		"teams delete":                        "unknown command",
	} {
		output, err := executeOperatorCommand(t, strings.Fields(commandLine)...)

		require.ErrorContains(t, err, expectedError, commandLine)
		assert.Empty(t, output, commandLine)
	}
}
