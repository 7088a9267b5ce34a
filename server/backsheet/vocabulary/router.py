from uuid import UUID

from fastapi import APIRouter

from backsheet.core.schemas import Page, SearchText
from backsheet.vocabulary import service
from backsheet.vocabulary.schemas import VocabularyTermCreate, VocabularyTermResponse, VocabularyTermUpdate
from backsheet.web.dependencies import ClerkScope, PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}/vocabulary", tags=["vocabulary"])


@router.get("")
def list_vocabulary_terms(
    scope: ViewerScope, page_request: PageQuery, query: SearchText = ""
) -> Page[VocabularyTermResponse]:
    return Page[VocabularyTermResponse].model_validate(service.list_terms(scope, page_request, query=query))


@router.post("", status_code=201)
def create_vocabulary_term(scope: ClerkScope, body: VocabularyTermCreate) -> VocabularyTermResponse:
    return VocabularyTermResponse.model_validate(service.create_term(scope, body))


@router.patch("/{term_id}")
def update_vocabulary_term(
    scope: ClerkScope, term_id: UUID, body: VocabularyTermUpdate
) -> VocabularyTermResponse:
    return VocabularyTermResponse.model_validate(service.update_term(scope, term_id, body))


@router.delete("/{term_id}", status_code=204)
def delete_vocabulary_term(scope: ClerkScope, term_id: UUID) -> None:
    service.delete_term(scope, term_id)
