package api_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
	"wardline/server/test/fixture"
)

func TestScheduledCleanupDeletesRowsOnlyAfterTheirRetention(t *testing.T) {
	s := newHospitalTeamScenario(t)
	s.member.WatchHospital(s.member.CreateProject(nil).ID, s.hospital.ID)
	s.sendPublish(s.manager.Client).RequireSuccess()
	// Without a bed manager, no reminder adds outbox entries as the clock advances.
	s.admin.Delete(buildTeamMemberPath(s.manager)).RequireSuccess()
	issueClaimCode(t, s.server, s.server.SeedHospital(fixture.Hospital{}))
	requestResetCode(s.server, s.member)
	startTime := s.server.Clock.Now()
	for _, undeliveredRow := range []any{
		&model.Invitation{ID: uuid.New(), TeamID: getOwnTeam(s.admin).ID, SenderID: s.admin.ID, Email: unregisteredEmail, CreatedAt: startTime},
		&model.DeletionNotice{ID: uuid.New(), Email: unregisteredEmail, CreatedAt: startTime},
	} {
		require.NoError(t, s.server.DB.Create(undeliveredRow).Error)
	}
	const day, margin = 24 * time.Hour, 5 * time.Minute
	retentionByTable := map[string]time.Duration{
		"password_resets": 15 * time.Minute, "outbox_entries": day, "attempt_counters": day, "invitations": 7 * day,
		"deletion_notices": 7 * day, "sessions": 14 * day, "claim_codes": 14 * day, "alerts": 90 * day,
	}

	for _, boundary := range slices.Compact(slices.Sorted(maps.Values(retentionByTable))) {
		for _, age := range []time.Duration{boundary - margin, boundary + margin} {
			s.server.Clock.Advance(startTime.Add(age).Sub(s.server.Clock.Now()))
			s.server.RunScheduledTasks()

			for table, retention := range retentionByTable {
				assert.Equal(t, age < retention, s.server.CountRows(table, "true") > 0, "%s has rows after %s", table, age)
			}
		}
	}
}
