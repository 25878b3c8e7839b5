package httpapi

import (
	"context"

	"wardline/server/internal/model"
	"wardline/server/internal/team"
)

func (h *Handlers) JoinTeam(ctx context.Context, request JoinTeamRequestObject) (JoinTeamResponseObject, error) {
	body := request.Body
	if (body.InviteCode == nil) == (body.TeamName == nil) {
		return nil, model.NewFieldError("inviteCode", "or teamName is required, but not both")
	}
	if body.TeamName != nil {
		detail, err := h.Teams.Create(ctx, getActor(ctx), *body.TeamName)
		return JoinTeam200JSONResponse(toTeam(detail)), err
	}
	detail, err := h.Teams.Join(ctx, getActor(ctx), *body.InviteCode, getClientAddress(ctx))
	return JoinTeam200JSONResponse(toTeam(detail)), err
}

func (h *Handlers) GetTeam(ctx context.Context, _ GetTeamRequestObject) (GetTeamResponseObject, error) {
	detail, err := h.Teams.Get(ctx, getActor(ctx))
	return GetTeam200JSONResponse(toTeam(detail)), err
}

func (h *Handlers) ReplaceInviteCode(ctx context.Context, _ ReplaceInviteCodeRequestObject) (ReplaceInviteCodeResponseObject, error) {
	detail, err := h.Teams.ReplaceInviteCode(ctx, getActor(ctx))
	return ReplaceInviteCode200JSONResponse(toTeam(detail)), err
}

func (h *Handlers) SendInvitation(ctx context.Context, request SendInvitationRequestObject) (SendInvitationResponseObject, error) {
	return SendInvitation204Response{}, h.Teams.Invite(ctx, getActor(ctx), request.Body.Email, getClientAddress(ctx))
}

func (h *Handlers) ClaimHospital(ctx context.Context, request ClaimHospitalRequestObject) (ClaimHospitalResponseObject, error) {
	hospitalID, err := h.Teams.ClaimHospital(ctx, getActor(ctx), request.Body.ClaimCode, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	detail, err := h.Hospitals.Get(ctx, getActor(ctx), hospitalID, nil)
	return ClaimHospital200JSONResponse(toHospital(detail)), err
}

func (h *Handlers) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	return RemoveMember204Response{}, h.Teams.RemoveMember(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) MakeAdmin(ctx context.Context, request MakeAdminRequestObject) (MakeAdminResponseObject, error) {
	return MakeAdmin204Response{}, h.Teams.MakeAdmin(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) RequestBedManagerAccess(ctx context.Context, request RequestBedManagerAccessRequestObject) (RequestBedManagerAccessResponseObject, error) {
	return RequestBedManagerAccess204Response{}, h.Teams.RequestBedManagerAccess(ctx, getActor(ctx), request.Body.HospitalID)
}

func (h *Handlers) ApproveBedManager(ctx context.Context, request ApproveBedManagerRequestObject) (ApproveBedManagerResponseObject, error) {
	return ApproveBedManager204Response{}, h.Teams.ApproveBedManager(ctx, getActor(ctx), request.ID, request.Body.HospitalID)
}

func (h *Handlers) RevokeBedManager(ctx context.Context, request RevokeBedManagerRequestObject) (RevokeBedManagerResponseObject, error) {
	return RevokeBedManager204Response{}, h.Teams.RevokeBedManager(ctx, getActor(ctx), request.ID)
}

func toTeam(detail team.Detail) Team {
	return Team{
		ID:         detail.Team.ID,
		Name:       detail.Team.Name,
		InviteCode: model.OmitEmpty(&detail.Team.InviteCode),
		CreatedBy:  detail.Team.CreatedBy,
		CreatedAt:  detail.Team.CreatedAt,
		Members:    convertItems(detail.Members, toMember),
		Hospitals:  convertItems(detail.Hospitals, toDirectoryEntry),
	}
}

func toMember(user model.User) Member {
	return Member{
		ID:                  user.ID,
		DisplayName:         user.DisplayName,
		Email:               user.Email,
		Role:                user.Role,
		HospitalID:          user.HospitalID,
		RequestedHospitalID: user.RequestedHospitalID,
		JoinedAt:            *user.JoinedTeamAt,
	}
}
