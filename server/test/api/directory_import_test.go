package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardline/server/internal/directory"
	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func TestImportStoresEveryColumn(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)

	hospital := scenario.findHospital("9900101")

	assert.Equal(t, model.Hospital{
		ID: hospital.ID, SourceID: "9900101", Name: "LakeView Medical Center", Type: "general", Address: "12 Shore Road, Suite 4",
		City: "Oneonta", State: "NY", Lat: 42.45123, Lng: -75.06234, MainPhone: new("+16075550101"), TraumaLevel: new("II"),
		HasHelipad: true, Specialties: model.Specialties{"cardiology", "trauma"}, Diversion: "open",
	}, hospital)
	assert.Equal(t, map[model.BedType]int{"icu": 24, "stepDown": 12, "medSurg": 180}, scenario.getTotalBeds("9900101"))
}

func TestImportInventsNoOpenBeds(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)

	assert.Zero(t, scenario.server.CountRows("units", "open_beds IS NOT NULL"))
}

func TestImportCountsEachRowOnce(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng\n1,Same,42,-75\n2,Old name,42,-75\n3,Closing,42,-75\n")

	report := scenario.importFile("id,name,lat,lng,status\n1,Same,42,-75,\n2,New name,42,-75,\n3,Closing,42,-75,closed\n4,New,42,-75,\n")

	assert.Equal(t, directory.ImportReport{AddedCount: 1, UpdatedCount: 1, UnchangedCount: 1, ClosedCount: 1}, report)
}

func TestImportOfHIFLDAfterWardlineFormatChangesNothing(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)

	report := scenario.importFile(directoryHIFLDFile)

	assert.Equal(t, directory.ImportReport{UnchangedCount: 3, ClosedCount: 1}, report)
	assert.Equal(t, map[model.BedType]int{"psych": 32}, scenario.getTotalBeds("9900102"))
}

func TestImportOfWardlineFormatAfterHIFLDUpdatesSameHospitals(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryHIFLDFile)

	report := scenario.importFile(directoryWardlineFile)

	assert.Equal(t, directory.ImportReport{UpdatedCount: 3}, report)
	assert.Equal(t, map[model.BedType]int{"medSurg": 25}, scenario.getTotalBeds("0009900103"))
}

func TestImportConvertsHIFLDNamesToTitleCase(t *testing.T) {
	hospital := newDirectoryScenario(t, directoryHIFLDFile).findHospital("9900103")

	assert.Equal(t, []string{"St. Brigid's Hospital", "300 Mill Street", "Walton"}, []string{hospital.Name, hospital.Address, hospital.City})
}

func TestImportDerivesTraumaSpecialtyFromDesignation(t *testing.T) {
	hospital := newDirectoryScenario(t, directoryHIFLDFile).findHospital("9900101")

	assert.Equal(t, model.Specialties{"trauma"}, hospital.Specialties)
}

func TestImportStoresLongTermCareTraumaCenterAsGeneral(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng,type,trauma\n1,Lakeview,42,-75,LONG TERM CARE,LEVEL I\n")

	assert.Equal(t, model.HospitalTypeGeneral, scenario.findHospital("1").Type)
}

func TestImportedHIFLDPsychiatricHospitalMatchesSearch(t *testing.T) {
	coordinator := newDirectoryScenario(t, directoryHIFLDFile).server.CreateAdmin()

	response := coordinator.Get("/hospitals?lat=42.45&lng=-75.06&bedType=psych&specialty=psychiatry")

	firstMatch := harness.Decode[struct{ Items []httpapi.HospitalMatch }](response).Items[0]
	assert.Equal(t, "Piñon Ridge Behavioral Health", firstMatch.Name)
	assert.False(t, firstMatch.IsUnconfirmed)
}

func TestImportKeepsValuesOfAbsentColumns(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	expected, expectedTotalBeds := scenario.findHospital("9900101"), scenario.getTotalBeds("9900101")
	expected.Name = "Renamed"

	scenario.importFile("source_id,name,lat,lng\n9900101,Renamed,42.45123,-75.06234\n")

	assert.Equal(t, expected, scenario.findHospital("9900101"))
	assert.Equal(t, expectedTotalBeds, scenario.getTotalBeds("9900101"))
}

func TestImportClearsValuesOfEmptyCells(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)

	scenario.importFile("source_id,name,lat,lng,phone,specialties,icu_beds\n9900101,Lakeview,42.45,-75.06,,,\n")

	hospital := scenario.findHospital("9900101")
	assert.Nil(t, hospital.MainPhone)
	assert.Empty(t, hospital.Specialties)
	assert.Equal(t, map[model.BedType]int{"stepDown": 12, "medSurg": 180}, scenario.getTotalBeds("9900101"))
}

func TestImportRelistsReopenedHospital(t *testing.T) {
	const rowPrefix = "id,name,lat,lng,status\n1,Lakeview,42,-75,"
	scenario := newDirectoryScenario(t, rowPrefix+"open", rowPrefix+"closed")

	scenario.importFile(rowPrefix + "open")

	assert.False(t, scenario.findHospital("1").IsDelisted)
}

func TestImportKeepsPublishedStatus(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryWardlineFile)
	scenario.publishFirstStatus("9900101")
	expected, expectedUnits := scenario.findHospital("9900101"), scenario.listUnits("9900101")
	expected.City = "West Oneonta"

	scenario.importFile(strings.ReplaceAll(directoryWardlineFile, "Oneonta", "West Oneonta"))

	assert.Equal(t, expected, scenario.findHospital("9900101"))
	assert.Equal(t, expectedUnits, scenario.listUnits("9900101"))
}

func TestImportKeepsConcurrentFirstPublish(t *testing.T) {
	scenario := newDirectoryScenario(t, directoryHIFLDFile)
	hospital := scenario.findHospital("9900101")
	_, manager := scenario.server.CreateHospitalTeam(hospital)
	waitForBlockedCount := func(expectedCount int) {
		harness.WaitUntil(t, "the transactions are blocked", func() bool {
			return scenario.server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
		})
	}
	// The table lock suspends the publish after its writes, so the import plans against the unpublished row.
	blocker := scenario.server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE status_reports IN SHARE MODE").Error)

	var group errgroup.Group
	group.Go(func() error {
		_, err := manager.TrySend("POST", "/hospitals/"+hospital.ID.String()+"/beds", directoryFirstStatus)
		return err
	})
	waitForBlockedCount(1)
	group.Go(func() error {
		_, err := scenario.tryImportFile(directoryWardlineFile, directory.ImportOptions{})
		return err
	})
	waitForBlockedCount(2)
	require.NoError(t, blocker.Commit().Error)
	require.NoError(t, group.Wait())

	assert.Equal(t, model.Specialties{"stroke"}, scenario.findHospital("9900101").Specialties)
	assert.Equal(t, map[model.BedType]int{"icu": 8}, scenario.getTotalBeds("9900101"))
}

const directoryFileWithInvalidRow = "id,name,lat,lng\n1,Lakeview,42,-75\n2,Hillside,north,-75\n"

func TestImportWithInvalidRowWritesNothing(t *testing.T) {
	scenario := newDirectoryScenario(t)

	_, err := scenario.tryImportFile(directoryFileWithInvalidRow, directory.ImportOptions{})

	require.ErrorIs(t, err, directory.ErrInvalidRows)
	assert.Zero(t, scenario.server.CountRows("hospitals", "true"))
}

func TestImportWithSkipInvalidWritesValidRows(t *testing.T) {
	scenario := newDirectoryScenario(t)

	_, err := scenario.tryImportFile(directoryFileWithInvalidRow, directory.ImportOptions{SkipInvalid: true})

	require.NoError(t, err)
	assert.Equal(t, 1, scenario.server.CountRows("hospitals", "true"))
}

func TestImportDryRunReportsWithoutWriting(t *testing.T) {
	scenario := newDirectoryScenario(t)

	report, err := scenario.tryImportFile(directoryWardlineFile, directory.ImportOptions{IsDryRun: true})

	require.NoError(t, err)
	assert.Equal(t, directory.ImportReport{AddedCount: 3}, report)
	assert.Zero(t, scenario.server.CountRows("hospitals", "true"))
}

func TestImportMovesHospitalWithin50Km(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng\n1,Lakeview,42,-75\n")

	scenario.importFile("id,name,lat,lng\n1,Lakeview,42.449,-75\n")

	assert.InDelta(t, 42.449, scenario.findHospital("1").Lat, 1e-9)
}

func TestImportRejectsMoveOver50Km(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng\n1,Lakeview,42,-75\n")

	report, err := scenario.tryImportFile("id,name,lat,lng\n1,Hillside,42.451,-75\n", directory.ImportOptions{})

	require.ErrorIs(t, err, directory.ErrInvalidRows)
	require.Len(t, report.Problems, 1)
	assert.Regexp(t, `line 2, .*"42.451, -75" would move "Lakeview" .* 50.1 km.*--source`, report.Problems[0].String())
}

func TestImportSourceSeparatesEqualIDs(t *testing.T) {
	scenario := newDirectoryScenario(t, "id,name,lat,lng\n1,Lakeview,42,-75\n")
	options := directory.ImportOptions{Options: importfile.Options{Source: "vt"}}

	_, err := scenario.tryImportFile("id,name,lat,lng\n1,Hillside,44,-73\n", options)

	require.NoError(t, err)
	assert.Equal(t, "Lakeview", scenario.findHospital("1").Name)
	assert.Equal(t, "Hillside", scenario.findHospital("vt:001").Name)
}
