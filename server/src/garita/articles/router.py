# PENDING(articles)
from fastapi import APIRouter

router = APIRouter()
