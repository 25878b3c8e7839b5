package api_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/directory"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
)

func TestImportDuringSuspensionDoesNotDeadlock(t *testing.T) {
	scenario := newDirectoryScenario(t)
	spec := fixture.Hospital{Lat: 42, Lng: -75, Units: []fixture.Unit{{BedType: model.BedTypeICU, AcceptedCount: 1}}}
	first, second := scenario.server.SeedHospital(spec), scenario.server.SeedHospital(spec)
	if first.ID.String() > second.ID.String() {
		first, second = second, first
	}
	// A suspension discounts outcomes in the order of their hospital ids, and the file lists the hospitals in the opposite order.
	const discountSQL = "UPDATE contact_outcomes SET is_counted = false WHERE hospital_id = ?"
	file := fmt.Sprintf("source_id,name,lat,lng\n%s,Renamed,42,-75\n%s,Renamed,42,-75\n", second.SourceID, first.SourceID)
	suspension := scenario.server.AcquireRowLock("teams", getOwnTeam(scenario.server.CreateAdmin()).ID)
	require.NoError(t, suspension.Tx.Exec(discountSQL, first.ID).Error)
	suspension.StartBlocked(func() error {
		_, err := scenario.tryImportFile(file, directory.ImportOptions{})
		return err
	})

	require.NoError(t, suspension.Tx.Exec(discountSQL, second.ID).Error)
	suspension.Release()

	assert.Equal(t, 2, scenario.server.CountRows("hospitals", "name = 'Renamed'"))
}
